import type {ReactNode} from 'react';
import {View} from 'react-native';
import {FIXED} from '../../helpers/colours';
import {commonText} from '../messages';
import {Drawer} from '../uiLib';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** A shortcut only: the row's editor must offer Delete too. */
export const SwipeToDelete = ({onDelete, children}: SwipeToDeleteProps) => (
  // Drawer's root is `flex: 1`, which collapses unless something sizes it by its content.
  <View>
    <Drawer
      rightItems={[
        {
          text: commonText('action.delete'),
          background: FIXED.alarm,
          onPress: onDelete,
        },
      ]}>
      {children}
    </Drawer>
  </View>
);
