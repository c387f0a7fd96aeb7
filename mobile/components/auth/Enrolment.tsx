import type { ReplyOf } from '@ppc/core/contract/index';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '@/components/common/Button';
import { CopyableText } from '@/components/common/CopyableText';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { messageOf } from '@/lib/apiError';
import { CodeField } from './CodeField';
import { VerifyCode } from './VerifyCode';

type Key = ReplyOf<'enrollMfa'>;

/** The key is never a query, which would save it in the offline cache. */
export function Enrolment({
  replaces,
  onEnrolled,
}: {
  replaces: boolean;
  onEnrolled: () => void;
}): ReactNode {
  const [key, setKey] = useState<Key>();
  if (!key) return replaces ? <ProveCurrent onKey={setKey} /> : <FetchKey onKey={setKey} />;
  return (
    <>
      <Text>
        Scan this with an authenticator app, or copy the key into it. Then enter the code that it
        shows.
      </Text>
      <View
        accessible
        role="img"
        aria-label="QR code for your authenticator"
        style={{ alignSelf: 'center' }}
      >
        <QRCode value={key.otpauthUri} size={180} quietZone={8} />
      </View>
      <CopyableText label="Setup key" value={key.secret} />
      <VerifyCode onVerified={onEnrolled} />
    </>
  );
}

function FetchKey({ onKey }: { onKey: (key: Key) => void }): ReactNode {
  const { mutate, error } = useApiMutation('enrollMfa', {
    quiet: true,
    refreshes: [],
    onSuccess: onKey,
  });
  useEffect(() => mutate({}), [mutate]);
  if (!error) return <Spinner />;
  return (
    <>
      <Text color="red">{messageOf(error)}</Text>
      <Button variant="outline" label="Try again" onPress={() => mutate({})} />
    </>
  );
}

function ProveCurrent({ onKey }: { onKey: (key: Key) => void }): ReactNode {
  const form = useApiForm('enrollMfa', { defaults: { code: '' }, refreshes: [], onSaved: onKey });
  return (
    <>
      <Text>Your current authenticator works until the new one has given its first code.</Text>
      <CodeField form={form} label="Code from your current authenticator" />
      <SubmitButton form={form} label="Continue" />
    </>
  );
}
