import { AppText, ScreenHeader, StepProgress } from '../../components';
import { STEP_TITLES } from '../../constants/labels';
import { COLORS, MAX_FONT_SCALE } from '../../constants/theme';
import { joinDetails } from '../../formatting';
import { STEP_COUNT } from '../accounts/applicationText';
import { SaveStatusBadge } from './SaveStatus';

export function WizardHeader({ step, customerName, autosave, onClose }) {
  // One line, so that a long name does not move the form when the badge changes width.
  const subtitle = (
    <AppText
      variant="caption"
      color={COLORS.onHeaderSecondary}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
    >
      {joinDetails(`Step ${step} of ${STEP_COUNT}`, customerName)}
    </AppText>
  );

  return (
    <ScreenHeader
      title={STEP_TITLES[step]}
      subtitle={subtitle}
      right={<SaveStatusBadge autosave={autosave} />}
      onClose={onClose}
    >
      <StepProgress step={step} stepCount={STEP_COUNT} />
    </ScreenHeader>
  );
}
