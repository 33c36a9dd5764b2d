import { leaveScreen } from "../../hooks/navigation";
import { useSettingForm } from "../../hooks/useSettingForm";
import { formatDay } from "../../utils/format/dates";
import { Button, Confirm, ErrorText, Page, PageBar, Text } from "../ui";

function Replan({ from, to }) {
  return (
    <Text testID="new-quit-date" aria-live="polite">
      {from === to ? "Your quit date stays " : "New quit date: "}
      <Text variant="strong">{formatDay(to, "full")}</Text>
      {from === to ? null : <Text tone="muted">{` ${`(was ${formatDay(from)})`.replaceAll(" ", "\u00a0")}`}</Text>}
    </Text>
  );
}

function Footer({ setting: { form, leaving, save, replan, startsPlan, needsRenewal } }) {
  if (leaving) {
    return (
      <Confirm
        question="Leave without saving?"
        yes="Leave"
        no="Keep editing"
        onYes={leaving.leave}
        onNo={leaving.stay}
      />
    );
  }
  const label = needsRenewal ? "Renew to start a new plan" : startsPlan ? "Start new plan" : "Save";
  // The field that needs attention can be out of sight.
  const refused = Object.keys(form.formState.errors).length > 0;
  return (
    <>
      <ErrorText>{refused && "Not saved. Check the marked answers above."}</ErrorText>
      {replan ? <Replan {...replan} /> : null}
      <Button label={label} testID="setting-save" onPress={save} />
    </>
  );
}

export function SettingForm({ title, subtitle, Fields }) {
  const setting = useSettingForm();
  // The keyboard's return key must not confirm a new plan.
  const onSubmit = setting.startsPlan ? undefined : setting.save;
  return (
    <Page
      testID="setting-form"
      title={title}
      subtitle={subtitle}
      top={<PageBar testID="setting-back" onPress={leaveScreen} />}
      footer={<Footer setting={setting} />}
    >
      <Fields form={setting.form} onSubmit={onSubmit} />
    </Page>
  );
}
