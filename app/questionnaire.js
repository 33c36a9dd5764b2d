import { QUESTIONS, QuestionProgress } from "../components/questionnaire";
import { StorageNotice } from "../components/shell";
import { Button, Page, PageBar } from "../components/ui";
import { useQuestionnaire } from "../hooks/useQuestionnaire";

export default function QuestionnaireScreen() {
  const { form, page, next, back } = useQuestionnaire(QUESTIONS);
  const { title, subtitle, Answer } = QUESTIONS[page];
  return (
    <Page
      title={title}
      subtitle={subtitle}
      scrollKey={page}
      top={
        <PageBar testID="question-back" onPress={back}>
          <QuestionProgress number={page + 1} count={QUESTIONS.length} />
        </PageBar>
      }
      footer={
        <Button testID="question-next" label={page === QUESTIONS.length - 1 ? "See my plan" : "Next"} onPress={next} />
      }
    >
      <StorageNotice />
      <Answer form={form} onSubmit={next} />
    </Page>
  );
}
