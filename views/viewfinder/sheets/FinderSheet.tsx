import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Copy} from '../../../components/Copy';
import {GlyphButton} from '../../../components/GlyphButton';
import {commonText} from '../../../components/messages';
import {DARK, GUTTER} from '../../../helpers/colours';
import {useBackButton} from '../../../helpers/navigation';

export interface FinderSheetProps {
  landscape: boolean;
  onClose: () => void;
}

const sheet = StyleSheet.create({
  fill: {flex: 1},
  sideways: {flexDirection: 'row'},
  panel: {backgroundColor: DARK.page},
  below: {flexShrink: 1, maxHeight: 380},
  beside: {width: '42%', minWidth: 280, maxWidth: 400},
  bar: {flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER},
  content: {gap: 12, paddingHorizontal: GUTTER, paddingBottom: GUTTER},
});

/** A panel under or beside the picture, which stays in view. A tap outside closes it. */
export const FinderSheet = ({
  title,
  landscape,
  onClose,
  children,
}: FinderSheetProps & {title: string; children: ReactNode}) => {
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-modal
      style={[
        StyleSheet.absoluteFill,
        landscape && sheet.sideways,
        {paddingTop: insets.top},
      ]}>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onClose}
        style={sheet.fill}
      />
      <View
        role="dialog"
        aria-label={title}
        style={[
          sheet.panel,
          landscape ? sheet.beside : sheet.below,
          {paddingRight: insets.right, paddingBottom: insets.bottom},
        ]}>
        <View style={sheet.bar}>
          <Copy look="strong" style={sheet.fill}>
            {title}
          </Copy>
          <GlyphButton
            glyph="close"
            label={commonText('action.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={sheet.content}>
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
};
