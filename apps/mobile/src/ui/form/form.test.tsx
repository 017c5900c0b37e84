import { day, text, time, whole } from "@daybake/core/fields";
import { Refusal } from "@daybake/core/refusal";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { Platform } from "react-native";
import * as yup from "yup";
import { PlainStack } from "@/features/frame/plain-stack";
import { ConfirmHost } from "../confirm";
import { DateField, MoneyField, TextField, TimeField } from "./fields";
import { FormScreen } from "./form";
import { useForm } from "./use-form";

const schema = yup.object({
  name: text("Name", 20).required(),
  price: whole("Price", 0, 10_000).nullable(),
  date: day().nullable(),
  at: time("Time").nullable(),
});

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const type = (label, typed) => fireEvent.changeText(screen.getByLabelText(label), typed);

async function openForm(save) {
  function OrderForm() {
    const form = useForm(schema, { name: "", price: null, date: null, at: null });
    return (
      <FormScreen title="Order" form={form} onSubmit={save}>
        <TextField form={form} name="name" label="Name" />
        <MoneyField form={form} name="price" label="Price" currency="EUR" />
        <DateField form={form} name="date" label="Date" />
        <TimeField form={form} name="at" label="Time" />
        <ConfirmHost />
      </FormScreen>
    );
  }
  const app = await renderRouter({ _layout: PlainStack, index: () => null, order: OrderForm });
  await act(async () => router.push("/order"));
  return app;
}

async function pick(label, date) {
  const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation();
  await press(new RegExp(`^${label}:`));
  if (Platform.OS === "android")
    return act(async () => open.mock.lastCall[0].onValueChange({}, date));
  const [picker] = screen.container.queryAll(({ type }) => type === "DateTimePicker");
  await fireEvent(picker, "valueChange", {}, date);
  await press("Done");
}

test("a form saves what was typed and picked, then goes back without a question", async () => {
  const save = jest.fn();
  const app = await openForm(save);
  await type("Name", " Rye ");
  await type("Price (EUR)", "4,35");
  await pick("Date", new Date(2027, 2, 28, 23, 30));
  await pick("Time", new Date(2001, 0, 17, 6, 5));
  await press("Save");
  expect(save).toHaveBeenCalledWith({ name: "Rye", price: 435, date: "2027-03-28", at: "06:05" });
  expect(app.getPathname()).toBe("/");
});

test.each([
  ["name", "That name is taken."],
  ["storeId", "A field that the form does not show."],
  [undefined, "No field at all."],
])(
  "a refusal for field %s shows in the form, where no modal can hide it",
  async (field, message) => {
    await openForm(() => Promise.reject(new Refusal("conflict", message, field)));
    await type("Name", "Rye");
    await press("Save");
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Rye");
  },
);

test("leaving with typed text asks first", async () => {
  const app = await openForm(jest.fn());
  await type("Name", "Rye");
  await press("Back");
  await press("Keep editing");
  expect(app.getPathname()).toBe("/order");
  await press("Back");
  await press("Discard");
  expect(app.getPathname()).toBe("/");
});
