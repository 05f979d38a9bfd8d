import { AppText } from '../primitives/AppText';

const MAX_LINE_COUNT = 2;

type RowNoteProps = {
  text: string | undefined;
};

/** The first lines of a note that the user wrote about the subject of a row. */
export const RowNote = ({ text }: RowNoteProps) =>
  text !== undefined && (
    <AppText variant="caption" color="secondary" numberOfLines={MAX_LINE_COUNT}>
      {text}
    </AppText>
  );
