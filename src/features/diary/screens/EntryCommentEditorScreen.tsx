import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  COMMENT_MAX_LENGTH,
  entryCommentSchema,
} from '../../../domain/diary/entryComment';
import { getCurrentTimestamp } from '../../../services/clock';
import {
  AppText,
  EditorScreen,
  getEmotionAccent,
  QuoteField,
  useRecordValidation,
  type ScreenProps,
} from '../../../shared';
import { useAppStore, useDependencies } from '../../../store/StoreContext';
import { EntryLoader } from '../components/EntryLoader';

export function EntryCommentEditorScreen({
  route,
  navigation,
}: ScreenProps<'EntryCommentEditor'>): ReactNode {
  const { entryId, comment } = route.params;
  const { clock } = useDependencies();
  const saveEntryComment = useAppStore((state) => state.saveEntryComment);
  const deleteEntryComment = useAppStore((state) => state.deleteEntryComment);
  const [initialComment] = useState(
    () =>
      comment ?? {
        id: randomUUID(),
        entryId,
        text: '',
        createdAt: getCurrentTimestamp(clock),
      },
  );
  const [text, setText] = useState(initialComment.text);
  const { record, fieldErrors, showErrors } = useRecordValidation(
    entryCommentSchema,
    {
      ...initialComment,
      text,
    },
  );

  const deleteOptions = comment && {
    recordName: 'line',
    message: 'The smell itself stays in your diary.',
    onDelete: () => deleteEntryComment(comment.id),
    onDeleted: () => navigation.goBack(),
  };

  return (
    <EntryLoader entryId={entryId}>
      {(entry) => (
        <EditorScreen
          title={comment ? 'Edit line' : 'Add a line'}
          record={record}
          isDirty={text !== initialComment.text}
          onInvalid={showErrors}
          onSave={saveEntryComment}
          onSaved={() => navigation.goBack()}
          deleteOptions={deleteOptions}
        >
          <View>
            <AppText variant="cardTitle">{entry.subject}</AppText>
            {entry.anchor !== '' && (
              <AppText variant="quoteSmall" color="onSurfaceVariant">
                {entry.anchor}
              </AppText>
            )}
          </View>
          <QuoteField
            label="Your line"
            prompt="What can you still smell of it?"
            placeholder="What stayed, and what has gone"
            value={text}
            maxLength={COMMENT_MAX_LENGTH}
            accentColor={getEmotionAccent(entry.emotion)}
            errorMessage={fieldErrors.text}
            autoFocus
            onChangeText={setText}
          />
        </EditorScreen>
      )}
    </EntryLoader>
  );
}
