import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { PinEditor } from "@/components/grave/pin-editor";
import { Button, Card, FormTextField, MissingRecordScreen, ScrollScreen, Section, SwitchRow } from "@/components/ui";
import { cemeteryFormSchema, createSaveCemeteryTransaction, radiusTextSchema } from "@/domain/grave";
import { getZoomForRadius } from "@/domain/map/viewport";
import type { Cemetery } from "@/domain/records";
import { useCemeteryShape } from "@/hooks/use-cemetery-shape";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useDatabase, useTable } from "@/hooks/use-records";
import { navigateBack } from "@/utils/navigation";

const INITIAL_RADIUS_POINTS = 90;

function CemeteryForm({ cemetery }: { cemetery: Cemetery }): ReactElement {
  const { id, name, lat, lng } = cemetery;
  const database = useDatabase();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(cemeteryFormSchema),
    defaultValues: { name, isPublic: cemetery.isPublic, center: { lat, lng }, radiusM: String(cemetery.radiusM) },
  });
  const [center, radiusText, isPublic] = useWatch({ control, name: ["center", "radiusM", "isPublic"] });
  const disableGuard = useDiscardGuard(useFormState({ control }).isDirty);
  const circle = useCemeteryShape([
    { ...center, radiusM: radiusTextSchema.safeParse(radiusText).data ?? cemetery.radiusM },
  ]);

  const saveCemetery = handleSubmit(async (values) => {
    const editedCemetery = { id, ...values, ...values.center };
    await database.commit(createSaveCemeteryTransaction(editedCemetery, database.records.getState()));
    disableGuard();
    navigateBack();
  });

  return (
    <ScrollScreen title="Edit cemetery" footer={<Button label="Save cemetery" onPress={saveCemetery} />}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="Another nearby cemetery of yours with this name is merged into this one."
        autoCapitalize="words"
      />
      <Section title="Centre">
        <PinEditor
          position={center}
          initialMaxZoom={getZoomForRadius(center, cemetery.radiusM, INITIAL_RADIUS_POINTS)}
          shapes={[circle]}
          onChange={(position) => setValue("center", position, { shouldDirty: true })}
        />
      </Section>
      <FormTextField
        control={control}
        name="radiusM"
        label="Radius in metres"
        hint="From the centre to the furthest edge."
        inputMode="numeric"
      />
      <Card>
        <SwitchRow
          title="Public cemetery"
          subtitle="Suggests its name and rough position to others who record a grave here. Your graves stay private."
          value={isPublic}
          onChange={(value) => setValue("isPublic", value, { shouldDirty: true })}
        />
      </Card>
    </ScrollScreen>
  );
}

export function CemeteryScreen({ cemeteryId }: { cemeteryId: string }): ReactElement {
  const cemetery = useTable("cemeteries").get(cemeteryId);
  return cemetery ? <CemeteryForm cemetery={cemetery} /> : <MissingRecordScreen recordName="cemetery" />;
}
