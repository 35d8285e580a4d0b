import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, ProgressBar } from "@/components/ui";
import { formatInteger } from "@/domain/text";
import type { TaskProgress } from "@/services/import/task-options";

interface TaskProgressRowProps {
  title: string;
  progress: TaskProgress;
  actionLabel: string;
  onAction: () => void;
}

export function TaskProgressRow({ title, progress, actionLabel, onAction }: TaskProgressRowProps): ReactElement {
  const { completedCount, totalCount } = progress;
  return (
    <View className="flex-row items-center gap-3 pl-1">
      <View className="flex-1">
        <ProgressBar
          label={`${title}: ${formatInteger(completedCount)} of ${formatInteger(totalCount)}`}
          fraction={completedCount / Math.max(totalCount, 1)}
        />
      </View>
      <Button label={actionLabel} variant="secondary" size="small" onPress={onAction} />
    </View>
  );
}
