import { Button, Group, Text } from '@mantine/core';
import { IoCheckmarkCircle, IoLanguage } from 'react-icons/io5';

import { darkColors } from '../../../../frontend/theme/colors';
import { OPTION_LETTERS } from '../../../../frontend/utils/answerKeys';
import { formatSignedMarks } from '../../../../frontend/utils/numbers';
import RichText from '../../components/RichText';
import StatusTag from '../../components/StatusTag';
import { LANGUAGE_LABELS } from '../../utils/labels';
import { formatKey } from './labels';
import classes from './PhonePreview.module.css';

const QUESTION_FONT_SIZE = 17;
const DARK_VARIABLES = Object.fromEntries(
  Object.entries(darkColors)
    .filter(([, value]) => typeof value === 'string')
    .map(([token, value]) => [`--${token}`, value]),
);

function AnswerRow({ marker, isCorrect, children }) {
  return (
    <div className={classes.option} data-correct={isCorrect}>
      <span className={classes.letter}>{marker}</span>
      {children}
      {isCorrect && (
        <IoCheckmarkCircle size={20} color="var(--success)" role="img" aria-label="Correct answer" />
      )}
    </div>
  );
}

function RenderedQuestion({ draft, content, solution }) {
  return (
    <>
      <RichText value={content.text} fontSize={QUESTION_FONT_SIZE} />
      {content.options.map((option, index) => (
        <AnswerRow key={index} marker={OPTION_LETTERS[index]} isCorrect={index === draft.correctIndex}>
          <RichText value={option} />
        </AnswerRow>
      ))}
      {draft.type === 'numeric' && (
        <AnswerRow marker="=" isCorrect={Boolean(formatKey(draft))}>
          <Text fw={700}>{formatKey(draft)}</Text>
        </AnswerRow>
      )}
      {solution && (
        <div className={classes.solution}>
          <div className={classes.caption}>Solution</div>
          <RichText value={solution} />
        </div>
      )}
    </>
  );
}

/** Puts its first child beside a `PhonePreview`, or above it in a narrow window. */
export function PreviewLayout({ children }) {
  return <div className={classes.layout}>{children}</div>;
}

/** `rendered` is `{ content, solution }` by language. `placeholder` shows while it has no text. */
export default function PhonePreview({
  draft,
  rendered,
  language,
  onLanguageChange,
  caption,
  marking,
  placeholder,
}) {
  const languages = Object.keys(rendered?.content ?? {});
  const shownLanguage = languages.includes(language) ? language : languages[0];
  const otherLanguage = languages.find((candidate) => candidate !== shownLanguage);

  return (
    <section aria-label="Phone preview" className={classes.phone} style={DARK_VARIABLES}>
      <Group className={classes.header} justify="space-between" wrap="nowrap" mih={64}>
        <Text fw={700} truncate>
          {draft?.subject || 'Preview'}
        </Text>
        {otherLanguage && (
          <Button
            size="compact-sm"
            radius="xl"
            color="var(--insetBackground)"
            aria-label={`Preview in ${LANGUAGE_LABELS[otherLanguage]}`}
            leftSection={<IoLanguage aria-hidden />}
            onClick={() => onLanguageChange(otherLanguage)}
          >
            {LANGUAGE_LABELS[otherLanguage]}
          </Button>
        )}
      </Group>
      <div className={classes.body} lang={shownLanguage} tabIndex={0}>
        <Group gap={6} mb="xs">
          <Text className={classes.caption} fz={12} fw={600} c="var(--primaryForeground)" flex={1}>
            {caption}
          </Text>
          {marking && <StatusTag tone="success">{formatSignedMarks(marking.correct)}</StatusTag>}
          {marking && <StatusTag tone="danger">{formatSignedMarks(marking.wrong)}</StatusTag>}
        </Group>
        {shownLanguage ? (
          <RenderedQuestion
            draft={draft}
            content={rendered.content[shownLanguage]}
            solution={rendered.solution[shownLanguage] ?? rendered.solution[otherLanguage]}
          />
        ) : (
          <Text c="var(--foregroundSecondary)" size="sm" ta="center" mt={120}>
            {placeholder}
          </Text>
        )}
      </div>
      <div className={classes.footer}>Students see the answer and solution only after the test.</div>
    </section>
  );
}
