<resources>
    <color name="control_accent">@color/accent</color>
</resources>
