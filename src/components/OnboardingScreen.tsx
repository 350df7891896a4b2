import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

const STEP_NUMBERS = [1, 2, 3];

interface OnboardingScreenProps extends ScreenFrameProps {
  /** Sign-in is 1, Permissions is 2, Setup is 3. */
  step: number;
  title: string;
  description: string;
}

/** The layout of an onboarding step: progress, a large title and no back button. */
export function OnboardingScreen({ step, title, description, children, ...frameProps }: OnboardingScreenProps) {
  const { t } = useTranslation();
  const header = (
    <View
      accessible
      role="img"
      aria-label={t('common.step', { step, stepCount: STEP_NUMBERS.length })}
      className="flex-row gap-1.5 px-4 pb-3 pt-5"
    >
      {STEP_NUMBERS.map((number) => (
        <View key={number} className={`h-1.5 flex-1 rounded-full ${number <= step ? 'bg-selected' : 'bg-border'}`} />
      ))}
    </View>
  );
  return (
    <ScreenFrame header={header} {...frameProps}>
      <View className="gap-2 py-2">
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="muted">{description}</AppText>
      </View>
      {children}
    </ScreenFrame>
  );
}
