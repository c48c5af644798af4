import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { CardSegment } from '../../components/Card';
import { PAGE_MARGINS } from '../../components/PageBody';
import { Screen } from '../../components/Screen';
import notices from './libraryNotices.json';
import { NoticeRow } from './NoticeRow';

export function LibrariesScreen(): ReactElement {
  return (
    <Screen title="Open-source libraries" isScrollable={false}>
      <FlashList
        data={notices}
        keyExtractor={(notice) => notice.name}
        contentContainerStyle={PAGE_MARGINS}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === notices.length - 1}>
            <NoticeRow notice={item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
