import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { tw } from '../../shared/theme';

const HANDLE_HEIGHT = 20;
/** Pulled down, the sheet still shows both stops. */
const LOWERED_HEIGHT = 120;
const OPEN = 1;
const SHADOW = { boxShadow: '0 -4px 16px rgba(15, 23, 42, 0.14)' };

const Handle = (): ReactElement => (
  <View style={[tw`items-center justify-center`, { height: HANDLE_HEIGHT }]}>
    <View style={tw`h-1 w-10 rounded-full bg-slate-300`} />
  </View>
);

interface Props {
  /** Past this height the content scrolls. */
  maxHeight: number;
  /** Reports how much of the map the sheet covers. */
  onCover: (height: number) => void;
  children: ReactNode;
}

/** A sheet as tall as its content, which can be pulled down to show more of the map. */
export function Sheet({ maxHeight, onCover, children }: Props): ReactElement {
  const [contentHeight, setContentHeight] = useState(0);
  const [index, setIndex] = useState(OPEN);
  const openHeight = Math.max(
    LOWERED_HEIGHT + 1,
    Math.min(HANDLE_HEIGHT + contentHeight, maxHeight),
  );
  const snapPoints = useMemo(() => [LOWERED_HEIGHT, openHeight], [openHeight]);
  const covered = index === OPEN ? openHeight : LOWERED_HEIGHT;
  useEffect(() => onCover(covered), [onCover, covered]);
  return (
    <BottomSheet
      index={OPEN}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      onChange={setIndex}
      handleComponent={Handle}
      backgroundComponent={null}
      style={[tw`rounded-t-3xl bg-white`, SHADOW]}
      // As one accessible element, the sheet would hide its controls from a screen reader.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView>
        <View
          onLayout={({ nativeEvent }) => setContentHeight(Math.ceil(nativeEvent.layout.height))}
          style={tw`gap-3 px-4 pb-2.5`}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
