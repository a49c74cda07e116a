import { parseScale } from "../../mobile/src/screens/goals/goalForm";

test("a target outside its measure's range gives no scale to describe", () => {
  const values = { measureType: "percent", baseline: "20" } as const;

  expect(parseScale({ ...values, target: "100" })).toMatchObject({ baseline: 20, target: 100 });
  expect(parseScale({ ...values, target: "180" })).toBeNull();
});
