import { common } from './common';
import { onboarding } from './onboarding';
import { records } from './records';
import { recording } from './recording';
import { trips } from './trips';
import { review } from './review';
import { tripDetail } from './tripDetail';
import { odometer } from './odometer';
import { overview } from './overview';
import { exportsTexts } from './exports';
import { settings } from './settings';
import { subscription } from './subscription';
import { sync } from './sync';

export const de = {
  common,
  onboarding,
  records,
  recording,
  trips,
  review,
  tripDetail,
  odometer,
  overview,
  exports: exportsTexts,
  settings,
  subscription,
  sync,
};
