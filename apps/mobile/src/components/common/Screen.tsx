import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, useContext, type ReactNode, type Ref } from 'react';
import {
  ActivityIndicator,
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BACKDROP, CONTENT_WIDTH, PALETTE, SPACE, TOUCH_TARGET } from '@/constants';
import { capGrowth } from '@/theme/fonts';

import { RoundButton } from './Button';
import { Column, Row } from './Stacks';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** A tab's screen has a large title under this line, and no back button. */
  overline?: string;
  actions?: ReactNode;
  /** Shows a small spinner beside what is already on screen. */
  refreshing?: boolean;
  /** In place of going back; null for no back button. */
  onBack?: (() => unknown) | null;
}

function Header({ title, overline, actions, refreshing, onBack }: HeaderProps): ReactNode {
  const navigation = useContext(NavigationContext);
  const spinner = refreshing ? (
    <ActivityIndicator aria-label="Updating" color={PALETTE.mint} />
  ) : null;
  if (overline !== undefined) {
    return (
      <Row flexWrap="wrap" justifyContent="flex-end">
        <Column flexGrow={1} flexBasis={160}>
          <Text type="small" tone="secondary" {...capGrowth('small')}>
            {overline}
          </Text>
          <Text type="title" {...capGrowth('title')}>
            {title}
          </Text>
        </Column>
        {spinner}
        {actions}
      </Row>
    );
  }
  return (
    <Row>
      <Column minWidth={TOUCH_TARGET} minHeight={TOUCH_TARGET}>
        {onBack !== null && (
          <RoundButton
            icon="chevron-back"
            label="Back"
            onPress={onBack ?? (() => navigation?.goBack())}
          />
        )}
      </Column>
      <Text type="heading" aria-level={1} centred fill {...capGrowth('heading')}>
        {title}
      </Text>
      <Row minWidth={TOUCH_TARGET} justifyContent="flex-end">
        {actions ?? spinner}
      </Row>
    </Row>
  );
}

/** Shown under every screen's header. */
export const BannerContext = createContext<ReactNode>(null);

export function Backdrop({ children }: { children?: ReactNode }): ReactNode {
  return (
    <LinearGradient {...BACKDROP} style={styles.fill}>
      {children}
    </LinearGradient>
  );
}

interface ScreenProps extends Partial<HeaderProps> {
  children: ReactNode;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  /** Pull to refresh. */
  onRefresh?: () => unknown;
  /** False where the content is a list that scrolls by itself. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  maxWidth?: number;
}

export function Screen({
  children,
  footer,
  onRefresh,
  scrolls = true,
  scrollRef,
  maxWidth = CONTENT_WIDTH,
  title,
  ...header
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBar = useContext(BottomTabBarHeightContext);
  const banner = useContext(BannerContext);
  const column = [styles.column, { maxWidth }];
  // The tab bar is see-through, so a list scrolls beneath it.
  const clearance = (tabBar ?? insets.bottom) + SPACE.md;
  const pull = onRefresh && Platform.OS !== 'web' && (
    <RefreshControl
      refreshing={false}
      onRefresh={() => void onRefresh()}
      tintColor={PALETTE.mint}
    />
  );
  return (
    <Backdrop>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        style={[styles.fill, { paddingTop: insets.top + SPACE.md }]}
      >
        {title !== undefined && (
          <View style={[column, styles.header]}>
            <Header title={title} {...header} />
            {banner}
          </View>
        )}
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={pull || undefined}
            contentContainerStyle={[
              column,
              styles.grow,
              { paddingBottom: footer ? SPACE.md : clearance },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View
            style={[column, styles.fill, !footer && { paddingBottom: tabBar ?? insets.bottom }]}
          >
            {children}
          </View>
        )}
        {footer ? (
          <View style={[column, styles.footer, { paddingBottom: clearance }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: {
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: SPACE.gutter,
    gap: SPACE.between,
  },
  header: { paddingBottom: SPACE.between },
  footer: { paddingTop: SPACE.between },
});
