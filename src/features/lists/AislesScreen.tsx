import Signpost from 'lucide-react-native/icons/signpost';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Aisles, isBuiltIn } from '../../board/lists/aisles';
import { iconOfAisle } from '../../domain/lists/groceries';
import type { Aisle } from '../../domain/records/lists';
import { listWords as say } from '../../i18n/en/lists';
import { Card } from '../../ui/Box';
import { Toggle } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { Arranger } from './Arranger';
import { lookOf } from './keyLooks';
import { RenameDialog } from './RenameDialog';

export const AislesScreen = observer(function AislesScreen(): ReactNode {
  const { preferences } = useBoard();
  const aisles = useStore(Aisles);
  const [editing, setEditing] = useState<Aisle | null>(null);
  return (
    <Screen back scroll title={say.aisles}>
      <Card>
        <Toggle
          icon={Signpost}
          label={say.group}
          detail={say.groupDetail}
          value={preferences.settings.groupByAisle}
          onChange={(groupByAisle) => void preferences.change({ groupByAisle })}
        />
      </Card>
      <Arranger
        store={aisles}
        things={aisles.all}
        show={({ id, name }) => ({ name, ...lookOf(name, iconOfAisle(id)) })}
        columns={1}
        words={{ field: say.newAisle, what: say.aName, added: say.aisleAdded }}
        onEdit={setEditing}
      />
      {editing && (
        <RenameDialog
          title={say.renameAisle}
          label={say.aisle}
          text={editing.name}
          onSave={(name) => aisles.save(name, editing.id)}
          onDelete={isBuiltIn(editing) ? undefined : () => aisles.remove(editing)}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
});
