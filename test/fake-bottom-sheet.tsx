import { useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

interface FakeModalProps extends PropsWithChildren {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss?: () => void;
}

/** Unlike the library's mock, it renders `children` only while presented. */
function FakeModal({ ref, onDismiss, children }: FakeModalProps) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss?.();
    },
  }));

  return isPresented && <View testID="sheet">{children}</View>;
}

/** FlashList calls its scroll component as a function, which the ScrollView class does not allow. */
function FakeScrollable(props: ScrollViewProps) {
  return <ScrollView {...props} />;
}

export const fakeBottomSheet = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  BottomSheetModal: FakeModal,
  useBottomSheetInternal: () => null,
  useBottomSheetScrollableCreator: () => FakeScrollable,
};
