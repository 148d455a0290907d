import { Modal, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { Button } from '../../components/base/Button.js';
import { Card } from '../../components/base/Card.js';
import { IconTile } from '../../components/base/IconTile.js';
import { Text } from '../../components/base/Text.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { LIGHT_THEME, SPACING } from '../../constants/theme.js';
import { createTestIdToken, TEST_LOGINS } from './testLogins.js';

const requestStore = createStore(() => ({ resolveRequest: null }));

/** Stands in for Google's account picker. It needs a mounted TestLoginChooser. */
export const testIdentityProvider = {
  requestIdToken: () =>
    new Promise((resolve) => requestStore.setState({ resolveRequest: resolve })),
  signOut: async () => {},
};

export function TestLoginChooser({ logins = TEST_LOGINS }) {
  const { resolveRequest } = useStore(requestStore);

  function answerRequest(idToken) {
    requestStore.setState({ resolveRequest: null });
    resolveRequest(idToken);
  }

  if (!resolveRequest) {
    return null;
  }
  return (
    <Modal transparent aria-label="Test logins" onRequestClose={() => answerRequest(null)}>
      <View style={styles.scrim}>
        <Card style={styles.card}>
          <Text role="heading" variant="heading">
            Choose a test login
          </Text>
          {logins.map((login) => (
            <ListRow
              key={login.id}
              aria-label={login.name}
              leading={<IconTile icon="person" />}
              title={login.name}
              subtitle={login.description}
              hasChevron
              onPress={() => answerRequest(createTestIdToken(login))}
            />
          ))}
          <Button variant="secondary" label="Cancel" onPress={() => answerRequest(null)} />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: LIGHT_THEME.colors.scrim,
  },
  card: { gap: SPACING.sm },
});
