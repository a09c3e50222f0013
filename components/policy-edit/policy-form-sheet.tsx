import { useEffect, type ReactElement, type ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import type { PolicyUpdate } from "@/api/generated";
import { Banner } from "@/components/ui/banner";
import { OfflineBanner } from "@/components/ui/offline-banner";
import { SheetScreen } from "@/components/ui/screen";
import { FormContent } from "@/components/ui/screen-content";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useIsOnline } from "@/hooks/use-is-online";
import { useUpdatePolicy } from "@/hooks/use-policies";
import { getErrorMessage } from "@/libs/errors";
import { playHaptic } from "@/libs/haptics";
import { navigateBack } from "@/libs/navigation";
import { SPACING } from "@/libs/theme";

interface PolicyFormSheetProps<Input extends FieldValues, Output> {
  title: string;
  policyId: string;
  form: UseFormReturn<Input, unknown, Output>;
  buildUpdate: (values: Output) => PolicyUpdate;
  children: ReactNode;
}

/** A sheet that saves a form to a policy. It closes when saved, and asks before it discards changes. */
export function PolicyFormSheet<Input extends FieldValues, Output>({
  title,
  policyId,
  form,
  buildUpdate,
  children,
}: PolicyFormSheetProps<Input, Output>): ReactElement {
  const isOnline = useIsOnline();
  const update = useUpdatePolicy(policyId, { isErrorShownInline: true });
  const { isDirty } = useFormState({ control: form.control });
  useDiscardGuard(isDirty && !update.isSuccess);

  // The sheet closes after the render that lifts the guard.
  useEffect(() => {
    if (!update.isSuccess) return;
    playHaptic("success");
    navigateBack();
  }, [update.isSuccess]);

  const saveForm = form.handleSubmit(
    (values) => update.mutate(buildUpdate(values)),
    () => playHaptic("error"),
  );

  return (
    <SheetScreen
      title={title}
      confirm={{
        label: "Save",
        onPress: saveForm,
        isBusy: update.isPending,
        isDisabled: !isOnline,
      }}
    >
      {update.isError && (
        <View style={styles.error}>
          <Banner tone="error" message={getErrorMessage(update.error)} />
        </View>
      )}
      <FormContent>
        <OfflineBanner message="You're offline. You can save when you're back online." />
        {children}
      </FormContent>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cardGap },
});
