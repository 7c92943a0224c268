import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextLink } from '@/components/ui/TextLink';
import { REQUEST_CATEGORIES } from '@/constants/requests';
import {
  MAX_DESCRIPTION_LENGTH,
  requestFormSchema,
  type RequestFormValues,
} from '@/domain/requestForm';
import { countCharacters } from '@/domain/text';
import { useUser } from '@/hooks/account/useSession';
import { usePickPhotoMutation } from '@/hooks/requests/usePickPhotoMutation';
import { useQueueRequestMutation } from '@/hooks/requests/useQueueRequestMutation';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useAdapters } from '@/hooks/useDependencies';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { QueuedRequest } from '@/types/requests';
import { CategoryPicker } from './CategoryPicker';
import { EmergencyCard } from './EmergencyCard';
import { LocationField } from './LocationField';
import { PhotoField } from './PhotoField';

/** A guest gets the form too, so that the emergency number needs no sign-in and a 401 loses no text. */
export function RequestForm({ editedRequest }: { editedRequest?: QueuedRequest }): ReactElement {
  const router = useRouter();
  const isSignedIn = useUser() !== null;
  const { haptics, photoFiles } = useAdapters();
  const [defaultValues] = useState(() => ({
    locationText: '',
    description: '',
    ...editedRequest?.input,
    photoUri: editedRequest?.photoName ? photoFiles.getPhotoUri(editedRequest.photoName) : null,
  }));
  const form = useForm<RequestFormValues>({
    resolver: zodResolver(requestFormSchema),
    defaultValues,
  });
  const { control, handleSubmit, setValue } = form;
  const { errors } = useFormState({ control });
  const { category, description = '', photoUri = null } = useWatch({ control });
  const [isLocationTyped, setIsLocationTyped] = useState(false);
  const pickPhoto = usePickPhotoMutation((uri) => setValue('photoUri', uri));
  const { mutateAsync, isPending, isSuccess, isError } = useQueueRequestMutation(
    editedRequest?.idempotencyKey,
  );
  const queueRequest = useSingleFlight(mutateAsync);
  const hasInput =
    isLocationTyped ||
    description !== defaultValues.description ||
    photoUri !== defaultValues.photoUri;

  // An effect, so that DiscardGuard has stopped guarding the screen by the time it is left.
  useEffect(() => {
    if (!isSuccess) return;
    haptics.signalSuccess();
    router.dismissTo('/requests');
  }, [haptics, isSuccess, router]);

  // Repeated above Submit, because the invalid field can be scrolled out of view.
  const firstErrorMessage = (errors.category ?? errors.locationText ?? errors.description)?.message;

  const actions = isSignedIn ? (
    <>
      {firstErrorMessage ? <Notice tone="danger" message={firstErrorMessage} /> : null}
      {isError && (
        <Notice
          tone="danger"
          message="This phone couldn’t save the photo. Remove it, or free up some space."
        />
      )}
      <Button
        label="Submit"
        onPress={handleSubmit(queueRequest)}
        isLoading={isPending || isSuccess}
        disabledReason={pickPhoto.isPending ? 'Preparing your photo' : undefined}
      />
    </>
  ) : (
    <Button label="Sign in to submit" onPress={() => router.push('/sign-in')} />
  );

  return (
    <Screen
      title={editedRequest ? 'Edit request' : 'Report an issue'}
      headerRight={
        isSignedIn &&
        !editedRequest && <TextLink label="My requests" onPress={() => router.push('/requests')} />
      }
      actions={actions}
    >
      <View className="gap-4">
        <DeliveryNotice isSignedIn={isSignedIn} refusalReason={editedRequest?.refusalReason} />
        <CategoryPicker control={control} />
        {category === 'safety' && <EmergencyCard />}
        <LocationField
          form={form}
          isAutoFilled={!editedRequest}
          onTyped={() => setIsLocationTyped(true)}
        />
        <FormTextField
          control={control}
          name="description"
          label="Description"
          hint={`${countCharacters(description)} / ${MAX_DESCRIPTION_LENGTH}`}
          placeholder={REQUEST_CATEGORIES[category ?? 'other'].descriptionPrompt}
          multiline
        />
        <PhotoField
          photoUri={photoUri}
          pickPhoto={pickPhoto}
          onRemove={() => setValue('photoUri', null)}
        />
      </View>
      <DiscardGuard
        message="It hasn’t been sent to track staff."
        hasUnsavedInput={hasInput && !isSuccess}
      />
    </Screen>
  );
}

interface DeliveryNoticeProps {
  isSignedIn: boolean;
  refusalReason?: string | null;
}

function DeliveryNotice({ isSignedIn, refusalReason }: DeliveryNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (refusalReason) return <Notice tone="warning" message={refusalReason} />;
  if (!isSignedIn)
    return (
      <Notice
        tone="brand"
        message="You’ll sign in before you submit, so that staff can reply to you."
      />
    );
  if (isOnline) return null;
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      message="You’re offline. We’ll keep your report and send it when you have a signal."
    />
  );
}
