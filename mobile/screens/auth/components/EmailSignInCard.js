import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import { spacing } from '../../../constants/theme';
import { useCodeRequest } from '../hooks/useCodeRequest';
import CodeForm from './CodeForm';
import EmailForm from './EmailForm';

const EmailSignInCard = () => {
  const [sentCode, setSentCode] = useState(null);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const codeRequest = useCodeRequest((newSentCode) => {
    setSentCode(newSentCode);
    setIsEnteringCode(true);
  });

  return (
    <Card style={styles.card}>
      {isEnteringCode ? (
        <CodeForm
          sentCode={sentCode}
          onResent={setSentCode}
          onChangeEmail={() => setIsEnteringCode(false)}
        />
      ) : (
        <EmailForm
          initialEmail={sentCode?.email ?? ''}
          onSubmit={({ email }) => codeRequest.mutate(email)}
          isSubmitting={codeRequest.isPending}
          error={codeRequest.error}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

export default EmailSignInCard;
