import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetBody } from './SheetBody';
import { SlideIn } from './SlideIn';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Mounted only while visible, and stacked with a 12 dp gap. */
  children: ReactNode;
}

/** A bottom sheet. */
export function Sheet({ visible, title, onClose, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Overlay label={title} placement="bottom" onClose={onClose}>
      <SlideIn distance={240} style={{ width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexShrink: 1 }}>
        <View
          className="shrink rounded-t-sheet border-t border-border bg-ground"
          style={{ paddingBottom: insets.bottom + 4 }}
        >
          <View className="flex-row items-center gap-3 pb-3 pl-6 pr-4 pt-5">
            <AppText variant="heading" role="heading" className="flex-1">
              {title}
            </AppText>
            <IconButton small icon="close" label={t('common.actions.close')} onPress={onClose} />
          </View>
          <SheetBody>{children}</SheetBody>
          {footer ? <View className="gap-2 px-4 pb-3">{footer}</View> : null}
        </View>
      </SlideIn>
    </Overlay>
  );
}
