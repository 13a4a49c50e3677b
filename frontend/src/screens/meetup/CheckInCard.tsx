import { checkInEndpoint } from '@carrel/common/api/meetups';
import { getCheckInFlagName, type Meetup } from '@carrel/common/entities/meetup';
import { isCheckInOpen, MAX_WRONG_GUESS_COUNT } from '@carrel/common/rules/meetups';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ErrorText } from '../../components/ErrorText';
import { FormTextField } from '../../components/FormTextField';
import { LoadingState } from '../../components/LoadingState';
import { useSession } from '../../contexts/SessionContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { useLiveData } from '../../hooks/useLiveData';
import { useNow } from '../../hooks/useNow';
import { useStyles } from '../../hooks/useStyles';
import { getMeetupCodesSource } from '../../services/meetups';
import { layout } from '../../utils/layout';
import { RADII, SPACING, type Palette } from '../../utils/theme';
import { VerifyButton } from './VerifyButton';

function OwnCode({ code }: { code: string }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View>
      <AppText role="heading" variant="detailBold" tone="muted" isCentered>
        {t('meetup.ownCode')}
      </AppText>
      {/* The label makes a screen reader say six digits, not one large number. */}
      <View accessible role="img" aria-label={[...code].join(' ')}>
        <AppText
          testID="own-code"
          variant="display"
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.code}
        >
          {code}
        </AppText>
      </View>
      <AppText variant="detail" tone="muted" isCentered>
        {t('meetup.codeHint')}
      </AppText>
    </View>
  );
}

function PartnerCodeForm({ meetupId }: { meetupId: string }) {
  const { t } = useTranslation();
  const checkIn = useEndpointMutation(checkInEndpoint);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(checkInEndpoint.request),
    defaultValues: { meetupId, code: '' },
  });
  const submitCode = handleSubmit((guess) => checkIn.isPending || checkIn.mutate(guess));
  return (
    <View style={layout.tightStack}>
      <FormTextField
        control={control}
        name="code"
        label={t('meetup.partnerCode')}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => void submitCode()}
      />
      <ErrorText error={checkIn.error} />
      <VerifyButton error={checkIn.error} />
      <ActionButton label={t('meetup.checkIn')} isBusy={checkIn.isPending} onPress={submitCode} />
    </View>
  );
}

function CheckInStep({ meetup, wrongGuessCount }: { meetup: Meetup; wrongGuessCount: number }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const now = useNow();
  if (meetup[getCheckInFlagName(meetup, userId)])
    return <Banner icon="checkmark-circle-outline" message={t('meetup.checkedIn')} />;
  if (wrongGuessCount >= MAX_WRONG_GUESS_COUNT)
    return <Banner icon="lock-closed-outline" message={t('errors.check_in_locked')} />;
  if (!isCheckInOpen(meetup.startsAt, now))
    return <Banner icon="time-outline" message={t('errors.check_in_closed')} />;
  return <PartnerCodeForm meetupId={meetup.id} />;
}

export function CheckInCard({ meetup }: { meetup: Meetup }) {
  const styles = useStyles(createStyles);
  const codes = useLiveData(getMeetupCodesSource(useSession().userId));
  const ownCode = codes?.find(({ meetupId }) => meetupId === meetup.id);
  if (!ownCode) return <LoadingState />;
  return (
    <View style={styles.card}>
      <OwnCode code={ownCode.code} />
      <CheckInStep meetup={meetup} wrongGuessCount={ownCode.wrongGuessCount} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      gap: 12,
      padding: SPACING.md,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADII.lg,
    },
    code: { letterSpacing: SPACING.sm },
  });
