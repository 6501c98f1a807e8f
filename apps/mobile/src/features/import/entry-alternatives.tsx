import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { PropsWithChildren, ReactElement } from 'react';
import { ListGroup } from '../../ui/list-group.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import type { SendImportEvent } from './import-machine.ts';

/** The two ways to add a recipe that need neither a link nor the network, then `children`. */
export function EntryAlternatives({
  send,
  children,
}: PropsWithChildren<{ send: SendImportEvent }>): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon={ClipboardList}
        title="Paste text"
        subtitle="A caption, a message or a note"
        onPress={() => send({ type: 'changeText', text: '' })}
      />
      <ListRow
        icon={PencilLine}
        title="Enter manually"
        subtitle="Type it in from a book or a card"
        onPress={() => send({ type: 'enterManually' })}
      />
      {children}
    </ListGroup>
  );
}
