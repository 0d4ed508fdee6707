import {useMemo, type ReactElement} from 'react';
import {SectionList} from 'react-native';
import {GroupHeading} from '../../components/lists/GroupHeading';
import {ListRow, type ListRowProps} from '../../components/lists/ListRow';
import {CAMERAS} from '../../data/cameras/catalogue';
import {searchCameras, type CameraMatch} from '../../data/cameras/search';
import type {CameraModel} from '../../typings/camera';
import {text} from './messages';

interface CameraListProps {
  search: string;
  header?: ReactElement;
  empty: ReactElement;
  rowFor: (camera: CameraModel) => Omit<ListRowProps, 'title' | 'detail'>;
}

/** Makers come in the order of their best match. */
const byMaker = (matches: CameraMatch[]) =>
  [...new Set(matches.map(({camera}) => camera.maker))].map(key => ({
    key,
    data: matches.filter(({camera}) => camera.maker === key),
  }));

const detailOf = ({camera, body}: CameraMatch): string =>
  body
    ? text('detail.sameGates', {body})
    : text('detail.modes', {count: camera.modes.length});

export const CameraList = ({
  search,
  header,
  empty,
  rowFor,
}: CameraListProps) => {
  const sections = useMemo(
    () => byMaker(searchCameras(CAMERAS, search)),
    [search],
  );
  return (
    <SectionList
      // A new search starts at the top, where its best match is.
      key={search}
      sections={sections}
      keyExtractor={({camera}) => camera.id}
      initialNumToRender={16}
      stickySectionHeadersEnabled
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      renderSectionHeader={({section}) => <GroupHeading title={section.key} />}
      renderItem={({item}) => (
        <ListRow
          title={item.camera.name}
          detail={detailOf(item)}
          {...rowFor(item.camera)}
        />
      )}
    />
  );
};
