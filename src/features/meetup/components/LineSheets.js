import { meetSpotInput, spotMeInput } from '@genchi/domain/chat';
import { TEXT_LIMITS } from '@genchi/domain/limits';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Input, Sheet, Text } from '../../../components/common';
import { useMe } from '../../../hooks/useMe';
import { useOnline } from '../../../hooks/useOnline';
import { showErrorIn } from '../../../utils/forms';
import { useMeetupChange } from '../hooks/useMeetupChange';

/** Edits one line of the card. `field` names its value, its limit and its words. */
const LineSheet = ({
  groupId,
  part,
  field,
  input,
  saved,
  visible,
  onClose,
}) => {
  const { t } = useTranslation('meetup');
  const online = useOnline();
  const form = useForm({
    resolver: yupResolver(input),
    defaultValues: { [field]: saved },
  });
  const { isDirty } = form.formState;
  const save = useMeetupChange(groupId, part, {
    onSuccess: onClose,
    onError: showErrorIn(form),
  });
  const submit = form.handleSubmit(values => save.run(values));

  const startFromSaved = useEffectEvent(() => form.reset({ [field]: saved }));
  useEffect(() => {
    if (visible) {
      startFromSaved();
    }
  }, [visible]);

  return (
    <Sheet
      visible={visible}
      hasUnsavedInput={isDirty}
      onClose={onClose}
      title={t(`${field}.title`)}
    >
      <Text variant="small" color="secondary">
        {t(`${field}.help`)}
      </Text>
      <Input
        control={form.control}
        name={field}
        label={t(`${field}.label`)}
        placeholder={t(`${field}.example`)}
        limit={TEXT_LIMITS[field]}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      {!online && (
        <Banner icon="cloud-offline" text={t('common:offline.banner')} />
      )}
      <Button
        title={t(`${field}.save`)}
        busy={save.busy}
        disabled={!online}
        onPress={submit}
      />
    </Sheet>
  );
};

export const SpotMeSheet = ({ meetup, ...props }) => {
  const myId = useMe().id;
  const saved = meetup.members.find(member => member.id === myId)?.spotMe;
  return (
    <LineSheet
      groupId={meetup.groupId}
      part="spot-me"
      field="spotMe"
      input={spotMeInput}
      saved={saved}
      {...props}
    />
  );
};

export const MeetSpotSheet = ({ meetup, ...props }) => (
  <LineSheet
    groupId={meetup.groupId}
    part="spot"
    field="meetSpot"
    input={meetSpotInput}
    saved={meetup.meetSpot}
    {...props}
  />
);
