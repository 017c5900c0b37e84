import { addDays } from "@daybake/core/days";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { TrendGraph } from "./trend-graph";

async function draw(values) {
  const weeks = values.map((moneyLost, week) => ({
    from: addDays("2027-01-04", 7 * week),
    moneyLost,
  }));
  await render(<TrendGraph title="Lost" weeks={weeks} figure="moneyLost" format={String} />);
}

test.each([[[]], [[null, null]], [[null, 5, null]]])(
  "%j draws no graph, and says why",
  async (values) => {
    await draw(values);
    expect(screen.getByText(/the graph starts once two weeks are known/)).toBeOnTheScreen();
  },
);

test.each([[[3, null, 8, null]], [[0, 0]]])(
  "%j draws a line through finite points",
  async (values) => {
    await draw(values);
    await fireEvent(screen.getByLabelText(/^Lost by week/), "layout", {
      nativeEvent: { layout: { width: 300 } },
    });
    const line = () =>
      screen.container
        .queryAll(({ type }) => type === "RNSVGPath")
        .map(({ props }) => props.d)
        .find(Boolean);
    await waitFor(() => expect(line()).toMatch(/^M0,[\d.]+[CL].*300,[\d.]+$/));
    expect(line()).not.toMatch(/NaN|Infinity/);
  },
);
