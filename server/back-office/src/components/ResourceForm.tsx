import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  Create,
  type CreateProps,
  DeleteWithConfirmButton,
  Edit,
  type EditProps,
  SaveButton,
  SimpleForm,
  type SimpleFormProps,
  Toolbar,
  useRecordContext,
} from 'react-admin';

const pageStyle = { maxWidth: 860 };

// A refetched record resets the form, which would discard what was typed.
const EDIT_QUERY_OPTIONS = { refetchOnWindowFocus: false, refetchOnReconnect: false };

export function ResourceCreate(props: CreateProps): ReactElement {
  return <Create redirect="list" sx={pageStyle} {...props} />;
}

/** Pessimistic, because react-admin's default shows a save seconds before it sends it. */
export function ResourceEdit(props: EditProps): ReactElement {
  return (
    <Edit
      queryOptions={EDIT_QUERY_OPTIONS}
      mutationMode="pessimistic"
      actions={false}
      sx={pageStyle}
      {...props}
    />
  );
}

interface ResourceFormProps extends SimpleFormProps {
  /** Offers deletion of a saved record, with this explanation in the confirmation. */
  deleteWarning?: string;
  deleteLabel?: string;
  deleteRedirect?: string;
}

export function ResourceForm({
  deleteWarning,
  deleteLabel = 'Delete',
  deleteRedirect,
  ...formProps
}: ResourceFormProps): ReactElement {
  const isSaved = useRecordContext()?.id !== undefined;
  const toolbar = (
    <Toolbar sx={{ justifyContent: 'space-between' }}>
      <SaveButton icon={<></>} sx={{ minWidth: 140 }} />
      {isSaved && deleteWarning && (
        <DeleteWithConfirmButton
          label={deleteLabel}
          confirmContent={deleteWarning}
          redirect={deleteRedirect}
          confirmColor="warning"
          mutationMode="pessimistic"
        />
      )}
    </Toolbar>
  );
  return <SimpleForm warnWhenUnsavedChanges toolbar={toolbar} {...formProps} />;
}

/** Sets inputs side by side where they fit. */
export function InputRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box
      sx={{
        display: 'grid',
        width: '100%',
        columnGap: 2,
        gridTemplateColumns: 'repeat(auto-fit, minmax(200px, 1fr))',
      }}
    >
      {children}
    </Box>
  );
}
