import { combineResults, parseEmail } from '@swagat/rules';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  FormEmailField,
  FormTextField,
  Logo,
  Notice,
  playErrorHaptic,
  Screen,
  ScreenBody,
  ScreenHeader,
  useAsyncAction,
  useIsShortScreen,
  useValidatedForm,
} from '../../components';
import { getErrorMessage, isConnectionError } from '../../constants/messages';
import { COLORS, SPACING } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';

const CARD_OVERLAP = 44;
const BRAND_HEIGHT_RATIO = 0.34;

function validateCredentials({ email, password }) {
  return combineResults({
    email: parseEmail(email),
    password: password ? { value: password } : { error: 'required' },
  });
}

export function SignInScreen() {
  const { signIn, expiredEmail } = useSession();
  const [error, setError] = useState(null);
  const form = useValidatedForm({
    defaultValues: { email: expiredEmail ?? '', password: '' },
    validate: validateCredentials,
  });

  async function submitCredentials(credentials) {
    setError(null);
    try {
      await signIn(credentials);
    } catch (signInError) {
      playErrorHaptic();
      if (!form.showFieldErrors(signInError.fieldErrors)) setError(signInError);
    }
  }

  const { isPending, runAction } = useAsyncAction(form.handleSubmit(submitCredentials));
  const isOffline = isConnectionError(error);

  return (
    <Screen>
      <ScreenBody header={<BrandHeader />}>
        <Card style={styles.card}>
          <AppText role="heading" variant="heading">
            Sign in
          </AppText>
          <SignInNotice error={error} hasExpired={Boolean(expiredEmail)} />
          <FormEmailField form={form} name="email" autoComplete="username" />
          <FormTextField
            form={form}
            name="password"
            label="Password"
            icon="lock"
            isPassword
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={runAction}
          />
          <Button
            title={isOffline ? 'Retry' : 'Sign in'}
            icon={isOffline ? 'refresh-cw' : undefined}
            isLoading={isPending}
            onPress={runAction}
          />
          <AppText variant="caption" color={COLORS.textSecondary} align="center">
            Forgot your password? Ask your bank&apos;s IT desk.
          </AppText>
        </Card>
      </ScreenBody>
    </Screen>
  );
}

function BrandHeader() {
  const { height } = useWindowDimensions();
  // On a short screen, the logo sits beside the name so that the button stays in view.
  const isTall = !useIsShortScreen();
  const layout = isTall ? { minHeight: height * BRAND_HEIGHT_RATIO } : styles.compactBrand;

  return (
    <ScreenHeader overlap={CARD_OVERLAP}>
      <View style={[styles.brand, layout]}>
        <Logo size={isTall ? 72 : 56} />
        <View style={styles.name}>
          <AppText role="heading" variant={isTall ? 'display' : 'title'} color={COLORS.onHeader}>
            Swagat
          </AppText>
          <AppText variant={isTall ? 'body' : 'caption'} color={COLORS.onHeaderSecondary}>
            From first hello to an active account.
          </AppText>
        </View>
      </View>
    </ScreenHeader>
  );
}

function SignInNotice({ error, hasExpired }) {
  if (isConnectionError(error)) {
    const message = 'Signing in needs the internet.';
    return <Notice tone="warning" icon="wifi-off" title="No connection" message={message} />;
  }
  if (error?.code === 'invalid_credentials') {
    const message = 'Check the e-mail and password.';
    return <Notice tone="danger" title={getErrorMessage(error)} message={message} />;
  }
  if (error) return <Notice tone="danger" message={getErrorMessage(error)} />;
  if (!hasExpired) return null;
  return <Notice message="You have been signed out. Any unsent work is safe on this phone." />;
}

const styles = StyleSheet.create({
  brand: { justifyContent: 'center', gap: SPACING.md, paddingHorizontal: SPACING.sm },
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: 0,
  },
  name: { flexShrink: 1 },
  card: { gap: SPACING.lg, padding: SPACING.xl },
});
