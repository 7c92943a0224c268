import type { ReactElement } from 'react';
import {
  AutocompleteArrayInput,
  CheckboxGroupInput,
  maxLength,
  ReferenceArrayInput,
  required,
  TextInput,
} from 'react-admin';
import { MediaInput } from '../components/MediaInput';
import { OptionalTextInput } from '../components/OptionalTextInput';
import { ResourceCreate, ResourceEdit, ResourceForm } from '../components/ResourceForm';
import { type Article, TOPIC_LABELS } from './articleLabels';
import { PublicationInput } from './PublicationInput';

const TOPIC_CHOICES = Object.entries(TOPIC_LABELS).map(([id, name]) => ({ id, name }));

const MARKDOWN_HELP =
  'Markdown: ## heading, **bold**, *italic*, - list, > quote, [link](https://…). HTML is shown as text.';

export function ArticleCreate(): ReactElement {
  return (
    <ResourceCreate title="Add article or video">
      <ArticleForm />
    </ResourceCreate>
  );
}

export function ArticleEdit(): ReactElement {
  return (
    <ResourceEdit>
      <ArticleForm />
    </ResourceEdit>
  );
}

function requireUnlessVideo(
  value: string | string[] | undefined,
  { videoId }: Partial<Article>,
): string | undefined {
  return value?.length || videoId ? undefined : 'Required, unless you upload a video';
}

function ArticleForm(): ReactElement {
  return (
    <ResourceForm deleteWarning="It disappears from the app, and links that were shared stop working.">
      <TextInput source="title" validate={[required(), maxLength(120)]} />
      <OptionalTextInput
        source="summary"
        validate={maxLength(240)}
        helperText="One sentence, shown under the title"
      />
      <MediaInput source="imageId" label="Cover picture" validate={required()} />
      <MediaInput source="videoId" label="Video" kind="video" />
      <OptionalTextInput
        source="body"
        label="Text"
        multiline
        minRows={8}
        validate={[requireUnlessVideo, maxLength(20_000)]}
        helperText={MARKDOWN_HELP}
      />
      <CheckboxGroupInput
        source="topics"
        label="Tags"
        choices={TOPIC_CHOICES}
        defaultValue={[]}
        validate={requireUnlessVideo}
        helperText="A video is also listed under Videos"
      />
      <ReferenceArrayInput source="horseIds" reference="horses">
        <AutocompleteArrayInput
          label="Horses"
          defaultValue={[]}
          filterToQuery={(search) => ({ search })}
          helperText="Their profiles show this as related news"
        />
      </ReferenceArrayInput>
      <PublicationInput />
    </ResourceForm>
  );
}
