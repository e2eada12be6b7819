// The library's own mock drops the footer, which holds each sheet's main button.
export {
  ScrollView as BottomSheetScrollView,
  View as BottomSheetFooter,
} from 'react-native';

export function BottomSheet({ children, footerComponent: Footer }) {
  return (
    <>
      {children}
      {Footer && <Footer />}
    </>
  );
}
