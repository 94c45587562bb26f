import { LEGAL_PAGES } from '@guzhi/contract/legal';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import logo from '../../assets/logo.png';
import AppText from '../../components/AppText';
import RowGroup from '../../components/RowGroup';
import config from '../../config';
import { spacing } from '../../constants/theme';
import { useOpenLegalPage } from '../../hooks/useOpenLegalPage';
import { openExternalUrl } from '../../utils/externalLinks';
import ExternalLinkRow from './components/ExternalLinkRow';
import ScrollScreen from './components/ScrollScreen';
import { DATA_CREDITS } from './dataCredits';

const AboutScreen = () => {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();

  return (
    <ScrollScreen title={t('settings.about.title')}>
      <View style={styles.header}>
        <Image source={logo} accessibilityLabel={t('common.appName')} style={styles.logo} />
        <AppText variant="subheading" align="center">
          {t('settings.about.tagline')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('settings.about.version', { version: config.appVersion })}
        </AppText>
      </View>
      <RowGroup title={t('settings.about.policies')}>
        {LEGAL_PAGES.map((page) => (
          <ExternalLinkRow
            key={page}
            title={t(`settings.legalPages.${page}`)}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('settings.about.creditsTitle')}>
        {DATA_CREDITS.map(({ key, name, url }) => (
          <ExternalLinkRow
            key={key}
            title={name}
            subtitle={t(`settings.about.credits.${key}`)}
            onPress={() => openExternalUrl(url)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  logo: { width: 80, height: 80, marginBottom: spacing.sm },
});

export default AboutScreen;
