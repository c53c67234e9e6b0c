export { AppText } from './AppText';
export { Avatar } from './Avatar';
export { Badge, BadgeRow } from './Badge';
export { BottomSheet } from './BottomSheet';
export { Button } from './Button';
export { Card, Divider } from './Card';
export { Checkbox } from './Checkbox';
export { Chip, RemovableChip } from './Chip';
export { ChipRow, ChipGroup } from './ChipGroup';
export { ConfirmSheet } from './ConfirmSheet';
export { DetailRow } from './DetailRow';
export { ErrorBoundary } from './ErrorBoundary';
export { FilterChip } from './FilterChip';
export { FloatingButton } from './FloatingButton';
export { playErrorHaptic, playSuccessHaptic, playSelectionHaptic } from './haptics';
export { HeaderActions } from './HeaderActions';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { ListCard } from './ListCard';
export { Logo } from './Logo';
export { MenuRow } from './MenuRow';
export { MotionView } from './MotionView';
export { createRetryAction, Notice } from './Notice';
export { OptionSheet } from './OptionSheet';
export { PagedList } from './PagedList';
export { Dot, PriorityDot } from './PriorityDot';
export { RowContent } from './RowContent';
export { ActionBar, DetailBody, Screen, ScreenBody } from './Screen';
export { ScreenHeader, HeaderBadge } from './ScreenHeader';
export { ScrollToViewContext } from './ScrollArea';
export { SearchField } from './SearchField';
export { SectionHeader } from './SectionHeader';
export { SegmentedControl } from './SegmentedControl';
export { CheckboxMark, RadioMark } from './SelectionMark';
export { SkeletonBlock, Skeleton, ListSkeleton, DetailSkeleton } from './Skeleton';
export { StateCard, LoadErrorCard } from './StateCard';
export { StepProgress } from './StepProgress';
export { hideToast, showToast, ToastHost } from './toast';
export { Touchable } from './Touchable';
export { useAsyncAction } from './useAsyncAction';
export { useIsShortScreen } from './useIsShortScreen';
export { Field } from './form/Field';
export { FieldRow } from './form/FieldRow';
export { FormChipGroup } from './form/FormChipGroup';
export { FormField } from './form/FormField';
export { FormSelect } from './form/FormSelect';
export { FormTextField } from './form/FormTextField';
export { SelectField } from './form/SelectField';
export { TextField } from './form/TextField';
export {
  FormNameField,
  FormEmailField,
  FormMobileField,
  FormDateField,
  FormMoneyField,
  FormIdNumberField,
} from './form/textFieldVariants';
export { useFormField } from './form/useFormField';
export { useValidatedForm } from './form/useValidatedForm';
