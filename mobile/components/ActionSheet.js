import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from './Button';
import ConfirmSheet from './ConfirmSheet';
import ListRow from './ListRow';
import Sheet from './Sheet';

/**
 * An action is `{label, icon, onPress, isDestructive?, requiresWrite?, confirmation?}`. One with a
 * `confirmation` (`{title, message, confirmLabel}`) asks first. Falsy entries are skipped.
 */
const ActionSheet = ({ isOpen, onClose, title, actions }) => {
  const { t } = useTranslation();
  const [selectedAction, setSelectedAction] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const selectAction = (action) => {
    onClose();
    if (action.confirmation) {
      setSelectedAction(action);
      setIsConfirming(true);
    } else {
      action.onPress();
    }
  };

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={title}>
        <View>
          {actions.filter(Boolean).map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              icon={action.icon}
              isDestructive={action.isDestructive}
              requiresWrite={action.requiresWrite}
              hasChevron={false}
              onPress={() => selectAction(action)}
              style={styles.action}
            />
          ))}
        </View>
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
      </Sheet>
      {selectedAction && (
        <ConfirmSheet
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          onConfirm={selectedAction.onPress}
          requiresWrite={selectedAction.requiresWrite}
          {...selectedAction.confirmation}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  action: { paddingHorizontal: 0 },
});

export default ActionSheet;
