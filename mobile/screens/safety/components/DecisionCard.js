import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { spacing } from '../../../constants/theme';
import { formatRelativeTime } from '../../../utils/dates';
import Quote from './Quote';

const OUTCOME_COLORS = { reversed: 'primary', open: 'blue', rejected: 'textSecondary' };

/** Without `onAppeal` the card has no button. */
const DecisionCard = ({ decision, onAppeal }) => {
  const { t } = useTranslation();
  const { action, targetType, reason, note, excerpt, includesAllContent, createdAt } = decision;
  const outcome = decision.isActive ? decision.appealState : 'reversed';

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="subheading" style={styles.title}>
          {t(`safety.standing.actions.${action}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatRelativeTime(createdAt, t)}
        </AppText>
      </View>
      <View style={styles.badges}>
        <Badge color="amber" label={t(`safety.reasons.${reason}`)} />
        {includesAllContent && (
          <Badge color="amber" label={t('safety.standing.allContentHidden')} />
        )}
        {outcome && (
          <Badge color={OUTCOME_COLORS[outcome]} label={t(`safety.standing.outcomes.${outcome}`)} />
        )}
      </View>
      <Quote caption={t(`safety.targetTypes.${targetType}`)}>
        {excerpt ?? t('safety.deletedContent')}
      </Quote>
      {note && (
        <Quote caption={t('safety.moderatorNote')} color="amber">
          {note}
        </Quote>
      )}
      {onAppeal && decision.canAppeal && (
        <Button
          label={t('safety.appeal.start')}
          variant="secondary"
          size="small"
          onPress={() => onAppeal(decision)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default memo(DecisionCard);
