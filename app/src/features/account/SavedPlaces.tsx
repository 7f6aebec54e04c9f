import type { SavedPlace } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AddressPicker } from '../../shared/address-picker';
import { useSavedPlacesQuery } from '../../shared/api';
import { newId } from '../../shared/device';
import { useCommon } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Button, Card, ConfirmDialog, IconButton, List, Page, Row } from '../../shared/ui';
import { useEditPlaceMutation, useRemovePlaceMutation, useSavePlaceMutation } from './api';
import { NameDialog } from './NameDialog';
import { useStrings } from './strings';

interface Task {
  kind: 'add' | 'rename' | 'remove';
  place: SavedPlace;
}

function TaskDialog({ kind, place, onClose }: Task & { onClose: () => void }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const [savePlace] = useSavePlaceMutation();
  const [editPlace] = useEditPlaceMutation();
  const [removePlace] = useRemovePlaceMutation();
  const save = ({ id, ...named }: SavedPlace): Promise<unknown> =>
    (kind === 'add' ? savePlace({ id, ...named }) : editPlace({ placeId: id, ...named })).unwrap();
  if (kind !== 'remove') return <NameDialog place={place} onSave={save} onClose={onClose} />;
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
  const [picking, setPicking] = useState(false);
  const [task, setTask] = useState<Task>();

  const action = (kind: 'rename' | 'remove', place: SavedPlace): ReactElement => (
    <IconButton
      icon={kind === 'rename' ? 'edit-2' : 'trash-2'}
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
          onPress={() => setPicking(true)}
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
                  {action('rename', place)}
                  {action('remove', place)}
                </View>
              }
            />
          </Card>
        )}
      />
      {picking && (
        <AddressPicker
          title={t('addPlace')}
          onPick={(point) =>
            setTask({ kind: 'add', place: { ...point, id: newId(), label: point.label ?? '' } })
          }
          onClose={() => setPicking(false)}
        />
      )}
      {task && <TaskDialog {...task} onClose={() => setTask(undefined)} />}
    </Page>
  );
}
