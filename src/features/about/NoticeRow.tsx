import { useState, type ReactElement } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { HintText } from '../../components/HintText';
import { NavigationRow } from '../../components/Row';

/** An entry of the files that `npm run generate:notices` writes. */
interface Notice {
  name: string;
  usage: string;
  licenseName: string;
  paragraphs: string[];
}

/** Opens the license text in a sheet. */
export function NoticeRow({ notice }: { notice: Notice }): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <NavigationRow
        title={notice.name}
        description={`${notice.usage} · ${notice.licenseName}`}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <BottomSheet isVisible title={notice.name} onDismiss={() => setIsSheetVisible(false)}>
          {notice.paragraphs.map((paragraph, index) => (
            <HintText key={index} selectable>
              {paragraph}
            </HintText>
          ))}
        </BottomSheet>
      )}
    </>
  );
}
