import { useNavigation } from '@react-navigation/native';
import { EmptyState } from './EmptyState.js';
import { Header } from './Header.js';
import { Screen } from './Screen.js';
import { ScrollContent } from './ScrollContent.js';

/** Replaces the detail of a record that the partner deleted while it was open. */
export function DeletedRecordScreen({ headerTitle, title, message, actionLabel }) {
  const navigation = useNavigation();
  const action = {
    variant: 'secondary',
    label: actionLabel,
    onPress: () => navigation.navigate('RecentlyDeleted'),
  };

  return (
    <Screen header={<Header exit="back" title={headerTitle} />}>
      <ScrollContent>
        <EmptyState icon="trash" title={title} message={message} action={action} />
      </ScrollContent>
    </Screen>
  );
}
