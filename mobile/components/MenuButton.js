import { useState } from 'react';

import ActionSheet from './ActionSheet';
import IconButton from './IconButton';

/** An icon button that opens an ActionSheet. The sheet mounts on the first tap: lists have many. */
const MenuButton = ({ actions, title, ...buttonProps }) => {
  const [sheetState, setSheetState] = useState('unmounted');

  return (
    <>
      <IconButton onPress={() => setSheetState('open')} {...buttonProps} />
      {sheetState !== 'unmounted' && (
        <ActionSheet
          isOpen={sheetState === 'open'}
          onClose={() => setSheetState('closed')}
          title={title}
          actions={actions}
        />
      )}
    </>
  );
};

export default MenuButton;
