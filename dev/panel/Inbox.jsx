import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';

const POLL_INTERVAL_MS = 2000;

/** Shows the sign-in codes that the mail sink has received. */
export default function Inbox() {
  const { data: codesByEmail = {} } = useQuery({
    queryKey: ['inbox'],
    queryFn: async () => (await fetch(Constants.expoConfig.extra.inboxUrl)).json(),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <fieldset>
      <legend>Mail</legend>
      <p>Any address signs in. sample@example.com holds a sample season.</p>
      {Object.entries(codesByEmail)
        .slice(-3)
        .map(([email, code]) => (
          <p key={email}>
            {email}: <code>{code}</code>
          </p>
        ))}
    </fieldset>
  );
}
