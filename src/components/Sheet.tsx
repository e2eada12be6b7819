import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useRef, use, createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet, Pressable, Keyboard } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScrollToFocusedInput } from '@/hooks/use-scroll-to-focused-input';
import { useUnsavedChanges } from '@/hooks/use-unsaved-changes';
import { createStyleHook } from '@/theme/create-style-hook';
import { spacing, radius } from '@/theme/tokens';
import { AppText } from './AppText';
import { confirmDiscard } from './confirmation-store';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';

interface SheetProps {
  title: string;
  /** Shown in place of the title, which then only labels the sheet. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Closing then asks first. */
  hasUnsavedChanges?: boolean;
  /** The content scrolls vertically by itself, so only the handle drags the sheet. */
  hasScrollingContent?: boolean;
  /** Called once the user has dismissed the sheet; the parent then unmounts it. */
  onClose(): void;
  children: ReactNode;
}

const RequestCloseContext = createContext<(() => void) | null>(null);

// The sheet's drag starts only on a vertical move, so that rows inside can scroll sideways.
const DRAG_THRESHOLD: [number, number] = [-8, 8];

/** A bottom sheet that is open for as long as it is mounted and its screen is focused. */
export function Sheet({
  title,
  header,
  footer,
  hasUnsavedChanges = false,
  hasScrollingContent = false,
  onClose,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const isFocused = useIsFocused();
  const isGuarded = useUnsavedChanges(hasUnsavedChanges);
  useScrollToFocusedInput(scrollRef, contentRef);
  if (!isFocused) return null;

  const requestClose = async (): Promise<void> => {
    if (isGuarded && !(await confirmDiscard())) return;
    Keyboard.dismiss();
    onClose();
  };

  const content = (
    <View ref={contentRef} style={styles.content}>
      {header ?? (
        <Row>
          <AppText role="heading" variant="heading" style={styles.fill}>
            {title}
          </AppText>
          <IconButton
            icon={X}
            color="muted"
            label={t('common.close')}
            onPress={requestClose}
            style={styles.closeButton}
          />
        </Row>
      )}
      {children}
      {!footer && <View style={{ height: insets.bottom }} />}
    </View>
  );

  return (
    <Overlay role="dialog" title={title} onRequestClose={requestClose}>
      <RequestCloseContext value={requestClose}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={StyleSheet.absoluteFill}
        >
          <View style={styles.fill}>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              topInset={insets.top + spacing.xl}
              enablePanDownToClose={!isGuarded}
              enableContentPanningGesture={!hasScrollingContent}
              overDragResistanceFactor={0}
              activeOffsetY={DRAG_THRESHOLD}
              failOffsetX={DRAG_THRESHOLD}
              onClose={onClose}
              backdropComponent={Backdrop}
              backgroundComponent={null}
              handleComponent={Handle}
              style={styles.sheet}
            >
              {hasScrollingContent ? (
                <BottomSheetView>{content}</BottomSheetView>
              ) : (
                <BottomSheetScrollView
                  ref={scrollRef}
                  keyboardShouldPersistTaps="handled"
                >
                  {content}
                </BottomSheetScrollView>
              )}
            </BottomSheet>
          </View>
          {footer ? (
            <View
              style={[
                styles.footer,
                { paddingBottom: spacing.md + insets.bottom },
              ]}
            >
              {footer}
            </View>
          ) : null}
        </KeyboardAvoidingView>
      </RequestCloseContext>
    </Overlay>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const requestClose = use(RequestCloseContext);
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior="none"
      style={[props.style, styles.backdrop]}
    >
      <Pressable
        role="button"
        aria-label={t('common.cancel')}
        onPress={requestClose}
        style={styles.fill}
      />
    </BottomSheetBackdrop>
  );
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyleHook(({ palette }) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: palette.backdrop },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: palette.borderStrong,
  },
  content: {
    gap: spacing.md,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  closeButton: { marginRight: -spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
