import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {ToolButton} from '../../components/finder/ToolButton';
import {useNavigator, useOnShow} from '../../helpers/navigation';
import {text} from './messages';

interface FinderTools {
  landscape: boolean;
  compare: boolean;
  locked: boolean;
  onCompare: () => void;
  onLines: () => void;
  onLock: () => void;
}

/** The tool buttons. Landscape is full screen, so there one of them brings the tabs back. */
export const useFinderTools = ({
  landscape,
  compare,
  locked,
  onCompare,
  onLines,
  onLock,
}: FinderTools): [ReactNode, ReactNode] => {
  const {setTabsVisible} = useNavigator();
  const showing = useOnShow();
  const [tabs, setTabs] = useState(false);
  useEffect(() => setTabs(false), [showing, landscape]);
  useEffect(() => {
    if (showing) {
      setTabsVisible(!landscape || tabs);
    }
  }, [setTabsVisible, showing, landscape, tabs]);

  return useMemo(
    () => [
      <>
        <ToolButton
          testID="compare-toggle"
          title={text('tool.compare')}
          glyph={compare ? 'layers' : 'layers-outline'}
          on={compare}
          onPress={onCompare}
        />
        <ToolButton
          title={text('tool.lines')}
          glyph="grid-outline"
          onPress={onLines}
        />
      </>,
      <>
        <ToolButton
          title={text('tool.lock')}
          label={text('tool.lockLabel')}
          glyph={locked ? 'lock-closed' : 'lock-open-outline'}
          on={locked}
          onPress={onLock}
        />
        {landscape && (
          <ToolButton
            title={text('tool.tabs')}
            glyph="menu"
            on={tabs}
            onPress={() => setTabs(!tabs)}
          />
        )}
      </>,
    ],
    [landscape, compare, locked, tabs, onCompare, onLines, onLock],
  );
};
