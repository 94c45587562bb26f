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

  const submitEmail = ({ email }) => {
    // The server would refuse a second code so soon, and the first one is still valid.
    const hasRecentCode = sentCode?.email === email && Date.now() < sentCode.resendAtMs;
    if (hasRecentCode) setIsEnteringCode(true);
    else codeRequest.mutate(email);
  };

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
          onSubmit={submitEmail}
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
