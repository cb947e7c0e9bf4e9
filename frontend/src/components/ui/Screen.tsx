import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing, type Space } from '../../constants/theme';
import { IconButton } from './IconButton';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const ContentStyle = createContext<StyleProp<ViewStyle>>(null);

/** The gutters, width and bottom clearance for a list that does its own scrolling inside a `Screen`. */
export function useContentStyle(gap: Space = 'lg'): StyleProp<ViewStyle> {
  const content = use(ContentStyle);
  return useMemo(() => [content, { gap: spacing[gap] }], [content, gap]);
}

function ScrollingContent({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={useContentStyle()}>
      {children}
    </ScrollView>
  );
}

interface Props extends PropsWithChildren, Partial<Omit<ScreenHeaderProps, 'onBack'>> {
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** Uses the width of a tablet or laptop. */
  wide?: boolean;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** A plus button that floats at the bottom right. The content can scroll clear of it. */
  add?: { label: string; onPress: () => void } | false;
}

/** The frame of every screen: safe areas, keyboard, header, and a column that stays readable on a wide display. */
export function Screen({ title, scroll = true, wide, footer, add, children, ...header }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const navigator = navigation?.getState().type;

  const maxWidth = wide ? sizes.wideColumn : sizes.column;
  const homeBar = navigator === 'tab' ? 0 : insets.bottom;
  const clearance = spacing.lg + (footer ? 0 : homeBar);
  const paddingBottom = clearance + (add ? sizes.large + spacing.lg : spacing.sm);
  const content = useMemo(
    () => [styles.column, styles.content, { maxWidth, paddingBottom }],
    [maxWidth, paddingBottom],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBar}
      style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {title !== undefined && (
        <View style={[styles.column, { maxWidth }]}>
          <ScreenHeader {...header} title={title} onBack={navigator === 'stack' ? navigation?.goBack : undefined} />
        </View>
      )}
      <View style={styles.body}>
        <ContentStyle value={content}>
          {scroll ? <ScrollingContent>{children}</ScrollingContent> : children}
        </ContentStyle>
        {add && (
          <View style={[styles.column, styles.floating, { maxWidth, bottom: clearance }]}>
            <IconButton variant="floating" icon="add" {...add} />
          </View>
        )}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: spacing.md + homeBar }]}>
          <View style={[styles.column, styles.footerContent, { maxWidth }]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  body: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, paddingTop: spacing.sm },
  floating: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { gap: spacing.sm },
});
