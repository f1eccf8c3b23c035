import { View } from 'react-native';

import { useListIdentityProvidersQuery } from '../../../api/authApi';
import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createThemedStyles } from '../../../theme';
import { useProviderSignIn } from '../hooks/useProviderSignIn';

/** One button for each identity provider that the server has. */
export function ProviderButtons() {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const {
    data: providers = [],
    isError,
    refetch,
  } = useListIdentityProvidersQuery(undefined, { skip: !isOnline });
  const { pendingProviderId, errorMessage, signInWithProvider } = useProviderSignIn();

  if (isError)
    return <Button label="Show other ways to sign in" variant="text" size="small" onPress={refetch} />;
  if (providers.length === 0) return null;
  return (
    <View style={styles.providers}>
      <View style={styles.separator}>
        <View style={styles.line} />
        <Text variant="caption" color="textMuted">
          or
        </Text>
        <View style={styles.line} />
      </View>
      <InlineError message={errorMessage} />
      {providers.map(({ id, label }) => (
        <Button
          key={id}
          label={`Continue with ${label}`}
          variant="secondary"
          disabled={!isOnline || ![null, id].includes(pendingProviderId)}
          isLoading={id === pendingProviderId}
          onPress={() => signInWithProvider(id)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  providers: { gap: 10 },
  separator: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 8 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
