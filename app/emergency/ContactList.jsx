import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';

/** A card of emergency contacts, each of which calls `onCall(contact)` when pressed. */
export default function ContactList({ contacts, onCall }) {
  return (
    <RowGroup>
      {contacts.map((contact) => (
        <ListRow
          key={contact.id}
          aria-label={`Call ${contact.label}, ${contact.organisation}, ${contact.phone}`}
          title={contact.label}
          subtitle={`${contact.organisation}\n${contact.phone}`}
          trailing={<IconCircle icon="call" tone="success" />}
          onPress={() => onCall(contact)}
        />
      ))}
    </RowGroup>
  );
}
