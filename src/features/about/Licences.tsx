import { useState, type ReactNode } from 'react';
import { aboutWords as say } from '../../i18n/en/about';
import { Dialog } from '../../ui/Dialog';
import { LinkRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { packages, paragraphs } from './licences.generated.json';

type Notice = (typeof packages)[number];

const textOf = (notice: Notice): string =>
  [notice.copyright, ...notice.paragraphs.map((index) => paragraphs[index])].filter(Boolean).join('\n\n') ||
  say.noText(notice.licence);

export function Licences(): ReactNode {
  const [open, setOpen] = useState<Notice | null>(null);
  return (
    <>
      {packages.map((notice) => (
        <LinkRow key={notice.name} label={notice.name} detail={notice.licence} onPress={() => setOpen(notice)} />
      ))}
      {open && (
        <Dialog wide title={open.name} onClose={() => setOpen(null)}>
          <Text size="caption">{textOf(open)}</Text>
        </Dialog>
      )}
    </>
  );
}
