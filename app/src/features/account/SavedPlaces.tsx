import type { SavedPlace } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSavedPlacesQuery } from '../../shared/api';
import { useCommon } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Button, Card, ConfirmDialog, IconButton, List, Page, Row } from '../../shared/ui';
import { useRemovePlaceMutation } from './api';
import { PlaceDialog } from './PlaceDialog';
import { useStrings } from './strings';

type Task = { kind: 'edit'; place?: SavedPlace } | { kind: 'remove'; place: SavedPlace };

function RemoveDialog({
  place,
  onClose,
}: {
  place: SavedPlace;
  onClose: () => void;
}): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const [removePlace] = useRemovePlaceMutation();
  return (
    <ConfirmDialog
      danger
      title={t('removeTitle', { name: place.label })}
      message={place.address}
      confirmLabel={common('remove')}
      onConfirm={() => removePlace({ placeId: place.id }).unwrap()}
      onClose={onClose}
    />
  );
}

export function SavedPlaces(): ReactElement {
  const t = useStrings();
  const query = useSavedPlacesQuery();
  const [task, setTask] = useState<Task>();
  const close = (): void => setTask(undefined);

  const action = (kind: 'edit' | 'remove', place: SavedPlace): ReactElement => (
    <IconButton
      icon={kind === 'edit' ? 'edit-2' : 'trash-2'}
      color="soft"
      label={t(kind, { name: place.label })}
      onPress={() => setTask({ kind, place })}
    />
  );

  return (
    <Page
      title={t('savedPlaces')}
      scroll={false}
      footer={
        <Button
          needsConnection
          icon="plus"
          label={t('addPlace')}
          onPress={() => setTask({ kind: 'edit' })}
        />
      }
    >
      <List
        query={query}
        empty={{ icon: 'bookmark', title: t('noPlaces'), hint: t('noPlacesHint') }}
        renderItem={(place) => (
          <Card style={tw`py-1 pr-1`}>
            <Row
              icon="bookmark"
              title={place.label}
              detail={place.address}
              right={
                <View style={tw`flex-row`}>
                  {action('edit', place)}
                  {action('remove', place)}
                </View>
              }
            />
          </Card>
        )}
      />
      {task?.kind === 'edit' && <PlaceDialog place={task.place} onClose={close} />}
      {task?.kind === 'remove' && <RemoveDialog place={task.place} onClose={close} />}
    </Page>
  );
}
