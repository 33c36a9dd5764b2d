import { useSelector } from "react-redux";
import { DebriefList, Jar, Milestones } from "../../components/progress";
import { Locked } from "../../components/shell";
import { Page, PageTitle } from "../../components/ui";
import { useProgress } from "../../hooks/useProgress";
import { selectUnlocked } from "../../storage/selectors";

function Progress() {
  const { savings, milestones, ...debriefs } = useProgress();
  return (
    <Page inTabs ownScroll testID="progress">
      <DebriefList {...debriefs}>
        <PageTitle title="Progress" />
        <Jar {...savings} />
        <Milestones milestones={milestones} />
      </DebriefList>
    </Page>
  );
}

export default function ProgressScreen() {
  if (useSelector(selectUnlocked)) return <Progress />;
  return <Locked title="Progress" subtitle="The savings jar, milestones and daily debriefs come with the full plan." />;
}
