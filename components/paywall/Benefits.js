import { Group, Row } from "../ui";

export function Benefits() {
  return (
    <Group>
      <Row glyph="plus" label="One-tap logging" detail="Works offline, and undoes in a tap" />
      <Row glyph="staircase" label="A guide to every step" detail="What is coming and how to prepare" />
      <Row glyph="wave" label="Help with cravings" detail="Panic button, coach and alerts" />
      <Row glyph="progress" label="Savings and milestones" detail="Going over takes none of them away" />
    </Group>
  );
}
