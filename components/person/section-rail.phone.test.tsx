import { act, render, screen } from "@testing-library/react-native";
import { SectionRail } from "./section-rail";

jest.mock("@/components/ui", () => ({ AppText: require("react-native").Text }));

const SECTIONS = ["A", "B", "C", "D"].map((title, firstIndex) => ({ title, firstIndex }));

test("follows a drag that leaves the rail for a list row", async () => {
  const onJump = jest.fn();
  await render(<SectionRail sections={SECTIONS} bottomInset={0} onJump={onJump} />);
  const rail = screen.getByTestId("section-rail", { includeHiddenElements: true });
  await act(() => rail.parent.props.onLayout({ nativeEvent: { layout: { height: 600 } } }));
  await act(() => rail.props.onResponderGrant({ nativeEvent: { pageY: 208, locationY: 8 } }));
  await act(() => rail.props.onResponderMove({ nativeEvent: { pageY: 256, locationY: 3 } }));
  expect(onJump.mock.calls.map(([section]) => section.title)).toEqual(["A", "D"]);
});
