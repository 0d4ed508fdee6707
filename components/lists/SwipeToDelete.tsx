import type {ReactNode} from 'react';
import {View} from 'react-native';
import {FIXED} from '../../helpers/colours';
import {commonText} from '../messages';
import {Drawer} from '../uiLib';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

// Drawer would merge a row's buttons into one for a screen reader. Its types omit this prop.
const OPEN_TO_READERS: object = {accessible: false};

// A browser's click follows the touch, and would land on the row that moves up.
const AFTER_THE_TAP_MS = 120;

/** A shortcut only: the row's editor must offer Delete too. */
export const SwipeToDelete = ({onDelete, children}: SwipeToDeleteProps) => (
  // Drawer's root is `flex: 1`, which collapses unless something sizes it by its content.
  <View>
    <Drawer
      {...OPEN_TO_READERS}
      rightItems={[
        {
          text: commonText('action.delete'),
          background: FIXED.alarm,
          onPress: () => setTimeout(onDelete, AFTER_THE_TAP_MS),
        },
      ]}>
      {children}
    </Drawer>
  </View>
);
