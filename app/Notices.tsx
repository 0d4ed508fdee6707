import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ActionButton} from '../components/ActionButton';
import {Banner} from '../components/Banner';
import {Copy} from '../components/Copy';
import {commonText} from '../components/messages';
import {ColoursContext, DARK, GUTTER} from '../helpers/colours';
import {useOnShow} from '../helpers/navigation';
import {useSend, useStored} from '../helpers/state';
import {noticeCleared, type Notice} from '../store/notice';
import {troublesAcknowledged} from '../store/storageHealth';
import {text} from './messages';

const NOTICE_MS = 6000;
// Clears a form's Save bar and the viewfinder's readout.
const ABOVE_FOOTER = 68;

const sheet = StyleSheet.create({
  stack: {position: 'absolute', gap: 8, pointerEvents: 'box-none'},
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 520,
    paddingLeft: GUTTER,
    backgroundColor: DARK.raised,
  },
  words: {
    flexShrink: 1,
    paddingVertical: 12,
    paddingRight: GUTTER,
    fontSize: 15,
  },
  passive: {pointerEvents: 'none'},
});

const NoticeStrip = ({notice}: {notice: Notice}) => {
  const send = useSend();
  const {undo} = notice;
  useEffect(() => {
    const timer = setTimeout(() => send(noticeCleared()), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice, send]);
  return (
    <ColoursContext value={DARK}>
      <View
        role="status"
        aria-live="polite"
        style={[sheet.notice, !undo && sheet.passive]}>
        <Copy style={sheet.words}>{notice.text}</Copy>
        {undo && (
          <ActionButton
            title={commonText('action.undo')}
            onPress={() => {
              send(noticeCleared());
              send(undo);
            }}
          />
        )}
      </View>
    </ColoursContext>
  );
};

/** Passing notices and storage troubles, over whichever screen is showing. */
export const Notices = () => {
  const send = useSend();
  const insets = useSafeAreaInsets();
  const notice = useStored(state => state.notice.current);
  const {troubles, acknowledged} = useStored(state => state.storageHealth);
  const showing = useOnShow();
  const slices = Object.keys(troubles);
  const warnings = [...new Set(Object.values(troubles))].map(trouble => {
    const names = slices
      .filter(slice => troubles[slice] === trouble)
      .map(slice => text('storage.what', {slice}));
    return text(`storage.${trouble}`, {what: [...new Set(names)].join(', ')});
  });
  return showing ? (
    <View
      style={[
        sheet.stack,
        {
          left: insets.left + 8,
          right: insets.right + 8,
          bottom: insets.bottom + ABOVE_FOOTER,
        },
      ]}>
      {!acknowledged && warnings.length > 0 && (
        <Banner
          text={warnings.join('\n')}
          action={{
            title: text('storage.dismiss'),
            onPress: () => send(troublesAcknowledged()),
          }}
        />
      )}
      {notice && <NoticeStrip notice={notice} />}
    </View>
  ) : null;
};
