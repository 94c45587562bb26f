import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { sizes, spacing } from '../../../constants/theme';
import { useOpenLegalPage } from '../../../hooks/useOpenLegalPage';

const ACCEPTED_PAGES = ['terms', 'community-rules', 'privacy'];

/** The server records each sign-in as an acceptance of these pages. */
const TermsNotice = () => {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();

  return (
    <View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('auth.termsNotice')}
      </AppText>
      <View style={styles.links}>
        {ACCEPTED_PAGES.map((page) => (
          <Touchable key={page} role="link" onPress={() => openLegalPage(page)} style={styles.link}>
            <AppText variant="caption" color="primary">
              {t(`settings.legalPages.${page}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.gutter,
  },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});

export default TermsNotice;
