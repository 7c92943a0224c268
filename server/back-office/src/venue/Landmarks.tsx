import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import { maxLength, maxValue, minValue, NumberInput, required, TextInput } from 'react-admin';
import type { Schemas } from '../api/types';
import { MediaInput } from '../components/MediaInput';
import { Column, RecordTable, TitleCell } from '../components/RecordTable';
import { InputRow, ResourceEdit, ResourceForm } from '../components/ResourceForm';
import { ResourceList } from '../components/ResourceList';

type Landmark = Schemas['StaffLandmark'];

const pictureStyle = {
  display: 'block',
  width: 120,
  height: 80,
  objectFit: 'cover',
  borderRadius: '12px',
};

export function LandmarkList(): ReactElement {
  return (
    <ResourceList>
      <RecordTable emptyTitle="The venue map has no landmarks">
        <Column<Landmark> label="Stop" source="order" />
        <Column<Landmark>
          label="Picture"
          render={({ imageId }) => (
            <Box component="img" src={`/media/${imageId}`} alt="" sx={pictureStyle} />
          )}
        />
        <Column<Landmark>
          label="Story"
          render={({ title, story }) => <TitleCell title={title} detail={story} />}
        />
      </RecordTable>
    </ResourceList>
  );
}

export function LandmarkEdit(): ReactElement {
  return (
    <ResourceEdit>
      <ResourceForm>
        <InputRow>
          <TextInput source="title" validate={[required(), maxLength(80)]} />
          <NumberInput
            source="order"
            label="Stop number"
            validate={[required(), minValue(1), maxValue(1000)]}
          />
        </InputRow>
        <TextInput source="story" multiline minRows={4} validate={[required(), maxLength(2000)]} />
        <MediaInput source="imageId" label="Picture" validate={required()} />
      </ResourceForm>
    </ResourceEdit>
  );
}
