import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';
import { observer } from 'mobx-react-lite';
import { useLayoutEffect, type ReactNode } from 'react';
import { useStore } from '../../board/context';
import { FilePicker } from '../../board/exchange/filePicker';
import { Importer } from '../../board/exchange/importer';
import { words } from '../../i18n/en/common';
import { exchangeWords as say } from '../../i18n/en/exchange';
import { Card, Column } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Progress } from '../../ui/Progress';
import { Section } from '../../ui/rows';
import { Columns, Screen } from '../../ui/Screen';
import { Problem, Text } from '../../ui/Text';
import { BirthdaysPreview } from './BirthdaysPreview';
import { CalendarsPreview } from './CalendarsPreview';

const Sources = (): ReactNode => (
  <Section title={say.sourcesTitle}>
    {say.sources.map(([source, steps]) => (
      <Column key={source} gap="none">
        <Text size="label" weight="bold">
          {source}
        </Text>
        <Text size="label" tone="muted">
          {steps}
        </Text>
      </Column>
    ))}
  </Section>
);

export const ImportScreen = observer(function ImportScreen(): ReactNode {
  const importer = useStore(Importer);
  const picker = useStore(FilePicker);
  useLayoutEffect(() => {
    picker.prepare();
    void importer.readPicked();
    return () => importer.cancel();
  }, [importer, picker]);

  const { stage } = importer;
  const choose = (): void => void importer.choose();
  if (stage.at === 'calendars') return <CalendarsPreview job={stage.job} />;
  if (stage.at === 'birthdays') return <BirthdaysPreview job={stage.job} onChooseAnother={choose} />;
  return (
    <Screen title={say.title} back scroll>
      {stage.at === 'reading' ? (
        <Card>
          <Text weight="medium" lines={2}>
            {say.reading(stage.file)}
          </Text>
          <Progress label={say.reading(stage.file)} value={stage.done} />
          <Button label={words.cancel} onPress={() => importer.cancel()} />
        </Card>
      ) : (
        <Columns>
          <Card>
            {stage.at === 'refused' ? (
              <>
                <Empty icon={FileX} color="red" title={say.notImported} hint={stage.file} />
                <Problem>{say.refused[stage.problem]}</Problem>
              </>
            ) : (
              <Empty icon={FileDown} title={say.invite} hint={say.inviteHint} />
            )}
            <Button kind="primary" label={stage.at === 'refused' ? say.chooseAnother : say.choose} onPress={choose} />
          </Card>
          <Sources />
        </Columns>
      )}
    </Screen>
  );
});
